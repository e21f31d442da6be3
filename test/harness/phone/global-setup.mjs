export { setup as default } from '../template-database.ts';
