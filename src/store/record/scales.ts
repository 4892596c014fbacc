import {watchScales} from '../../services/record/scales/catalogue';
import {api} from '../api';
import {live} from '../live';

export const {useScalesQuery} = api.injectEndpoints({
  endpoints: build => ({scales: build.query(live(watchScales))}),
});
