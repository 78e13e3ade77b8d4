/** Something that happens, and those who listen for it. */
export class Signal<T = void> {
  private readonly listeners = new Set<(value: T) => void>();

  subscribe = (listener: (value: T) => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(value: T): void {
    this.listeners.forEach(listener => listener(value));
  }
}
