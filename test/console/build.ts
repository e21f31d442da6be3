export { buildConsole as setup } from '../../dev/console-browser.ts';
