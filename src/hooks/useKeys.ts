import {useAppSelector} from '../store/hooks';

export const useKeys = () => useAppSelector(state => state.keys);
