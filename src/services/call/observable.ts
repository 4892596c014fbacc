/** State in the shape that `useSyncExternalStore` reads. Tracks are live objects, which Redux would freeze. */
export class Observable<State extends object> {
  protected state: State;
  private readonly listeners = new Set<() => void>();

  constructor(initial: State) {
    this.state = initial;
  }

  readonly getState = (): State => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected update(change: Partial<State>): void {
    this.state = {...this.state, ...change};
    this.listeners.forEach(listener => listener());
  }
}
