import type { ViewerToken } from '../ports';
import { isAboutToken } from './refusal';

/** Does a piece of work once, however many viewers ask for it while it runs. */
export class SharedWork<T> {
  private readonly running = new Map<string, { token: ViewerToken; result: Promise<T> }>();

  /** A refusal of someone else's token says nothing of this viewer's, who then gets a try of their own. */
  async run(key: string, token: ViewerToken, work: () => Promise<T>): Promise<T> {
    for (let shared = this.running.get(key); shared; shared = this.running.get(key)) {
      try {
        return await shared.result;
      } catch (error) {
        if (shared.token === token || !isAboutToken(error)) throw error;
      }
    }
    const result = work().finally(() => this.running.delete(key));
    this.running.set(key, { token, result });
    return result;
  }
}
