import {useAppSelector} from '../store/hooks';

export const useOnline = (): boolean =>
  useAppSelector(state => state.api.config.online);
