export { MemberStack as default } from '../../features/shell/root-stack.tsx';
