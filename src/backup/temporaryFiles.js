export { deleteTemporaryFiles } from '../store/temporaryFiles';
