export {retryOnConflict} from '../core/conflicts';
