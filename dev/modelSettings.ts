import {HOST} from './addresses';

/** The stand-in, or the real server in `AMAINA_MODEL=http://[:key@]host/v1#model`. */
export function modelSettings(standInPort: number, realServer?: string) {
  const {origin, pathname, password, hash} = new URL(
    realServer || `http://${HOST}:${standInPort}/model/v1#stand-in`,
  );
  return {
    ASSISTANT_URL: origin + pathname,
    ASSISTANT_MODEL: decodeURIComponent(hash.slice(1)),
    ASSISTANT_KEY: decodeURIComponent(password),
  };
}
