export { SectionScreen as default } from '../../../../../features/listings/section-screen.tsx';
