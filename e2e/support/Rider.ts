import type { Language } from '@/i18n/language';

import type { DevServer } from './DevServer';

export interface RiderOptions {
  /** Null leaves the profile empty, so the app opens on Profile Setup. */
  name?: string | null;
  cityId?: string;
  emergencyNote?: string;
  language?: Language;
}

let phoneCount = 0;

/** Returns an E.164 number that no other test on this worker's server has used. */
export function createPhoneNumber(): string {
  phoneCount += 1;
  return `+92321${5_550_000 + phoneCount}`;
}

/** A signed-in account that a test drives through the API. */
export class Rider {
  private constructor(
    private readonly server: DevServer,
    readonly id: string,
    readonly phone: string,
    readonly token: string,
  ) {}

  static async create(server: DevServer, options: RiderOptions = {}): Promise<Rider> {
    const { name = 'Sana', cityId = 'karachi', emergencyNote = null, language = 'en' } = options;
    const phone = createPhoneNumber();
    await server.request('POST', '/v1/auth/codes', { phone, language });
    const code = await server.waitForCode(phone);
    const credentials = { phone, code, language, isWomanRider: true };
    const { token, user } = await server.request('POST', '/v1/auth/sessions', credentials);

    const rider = new Rider(server, user.id, phone, token);
    if (name !== null) {
      await rider.request('PUT', '/me/profile', { displayName: name, cityId, emergencyNote });
    }
    return rider;
  }

  /** `path` is relative to /v1. Resolves to the JSON body, and rejects unless the status is 2xx. */
  request(method: string, path: string, body?: unknown) {
    return this.server.request(method, `/v1${path}`, body, this.token);
  }

  /** Makes each of `contacts` an accepted contact, through two crossing requests. */
  async linkTo(...contacts: Rider[]): Promise<void> {
    for (const contact of contacts) {
      await this.request('POST', '/contacts', { phone: contact.phone });
      await contact.request('POST', '/contacts', { phone: this.phone });
    }
  }
}
