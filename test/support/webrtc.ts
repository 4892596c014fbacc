let lastId = 0;

/** Refuses the same steps out of order that `RTCPeerConnection` does, and finds three candidates for each local description. */
export class FakeConnection {
  id = ++lastId;
  connectionState = 'new';
  signalingState = 'stable';
  local = null;
  remote = null;
  offers = [];
  added = [];
  transceivers = [];
  listeners = {};

  addEventListener = (type, listener) => (this.listeners[type] = listener);
  getTransceivers = () => this.transceivers;
  getStats = async () => new Map();
  createAnswer = async () => ({sdp: `${this.id} answers ${this.remote}`});

  addTransceiver(kind) {
    const sender = {replaceTrack: async track => (sender.track = track)};
    this.transceivers.push({sender, receiver: {track: {kind}}});
  }

  async createOffer(options) {
    return {sdp: `offer ${this.id}.${this.offers.push(options)}`};
  }

  async setLocalDescription({type, sdp}) {
    this.step(type, 'have-local-offer', 'have-remote-offer');
    this.local = sdp;
    for (const candidate of candidatesOf(sdp)) {
      this.listeners.icecandidate({candidate: {candidate, sdpMid: '0'}});
    }
  }

  async setRemoteDescription({type, sdp}) {
    this.step(type, 'have-remote-offer', 'have-local-offer');
    this.remote = sdp;
    if (this.transceivers.length === 0) {
      ['audio', 'video'].forEach(kind => this.addTransceiver(kind));
    }
  }

  async addIceCandidate({candidate}) {
    if (!candidatesOf(this.remote).includes(candidate)) {
      throw new Error('The candidate is not of the remote description');
    }
    this.added.push(candidate);
  }

  close() {
    this.connectionState = 'closed';
  }

  becomes(state) {
    this.connectionState = state;
    this.listeners.connectionstatechange();
  }

  step(type, afterOffer, beforeAnswer) {
    if (this.signalingState !== (type === 'offer' ? 'stable' : beforeAnswer)) {
      throw new Error(`An ${type} in the state ${this.signalingState}`);
    }
    this.signalingState = type === 'offer' ? afterOffer : 'stable';
  }
}

export const candidatesOf = sdp => [1, 2, 3].map(n => `${sdp} #${n}`);

/** A microphone and cameras that know whether they were given back. */
export function fakeHardware() {
  const open = new Set();
  return {
    open,
    async capture({audio, video}) {
      const track = {kind: audio ? 'audio' : 'video', enabled: true, ...video};
      open.add(track);
      return {track, release: () => open.delete(track)};
    },
  };
}
