export { teardown as default } from '../template-database.ts';
