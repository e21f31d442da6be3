export { StepScreen as default } from '../../../../features/applications/step-screen.tsx';
