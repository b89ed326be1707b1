export { runCommand } from './commands/runCommand';
export { importBank } from './importBank';
export { loadContentSource } from './loadContentSource';
