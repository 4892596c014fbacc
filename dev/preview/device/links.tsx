import type {DeviceLinks} from '../../../src/services/device/links';
import {systemDialog} from './systemDialog';

/** A link reaches this phone after the `#` of the page's address, as in `/#amaina://invite/…`. */
export const links: DeviceLinks = {
  watch(onLink) {
    const take = () => {
      const link = window.location.hash.slice(1);
      if (link) {
        window.history.replaceState(null, '', '/');
        onLink(link);
      }
    };
    take();
    window.addEventListener('hashchange', take);
  },

  async share(message) {
    const link = /https?:\S+/.exec(message)?.[0];
    await systemDialog('Share', close => (
      <form>
        <h2>Share</h2>
        <small>This stands in for the phone’s share sheet.</small>
        <pre>{message}</pre>
        <a href={link} target="_blank">
          Open the link’s page
        </a>
        <a href={`/#${link}`} target="_blank">
          Open the link on another phone
        </a>
        <button type="button" onClick={() => close(null)}>
          Done
        </button>
      </form>
    ));
  },
};
