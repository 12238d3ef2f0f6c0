export interface CrisisContact {
  /** The number as its operator prints it. */
  number: string;
  url: string;
}

export interface CrisisService {
  name: string;
  call: CrisisContact | null;
  /** `keyword` is the first message that the service expects; `url` prefills it. */
  text: (CrisisContact & { keyword: string | null }) | null;
}

export interface CrisisResources {
  /** Empty for a region without a listed service. */
  services: CrisisService[];
  directory: { name: string; url: string };
}

interface ServiceListing {
  name: string;
  callNumber?: string;
  textNumber?: string;
  keyword?: string;
}

const WORLDWIDE_DIRECTORY = { name: 'findahelpline.com', url: 'https://findahelpline.com' };

/** A person must recheck every number before a release; see docs/safety.md. */
const LISTINGS_BY_REGION: Partial<Record<string, ServiceListing[]>> = {
  US: [{ name: '988 Suicide & Crisis Lifeline', callNumber: '988', textNumber: '988' }],
  CA: [{ name: '9-8-8', callNumber: '988', textNumber: '988' }],
  GB: [
    { name: 'Samaritans', callNumber: '116 123' },
    { name: 'Shout', textNumber: '85258', keyword: 'SHOUT' },
  ],
  IE: [{ name: 'Pieta', callNumber: '1800 247 247', textNumber: '51444', keyword: 'HELP' }],
  AU: [{ name: 'Lifeline', callNumber: '13 11 14', textNumber: '0477 13 11 14' }],
  NZ: [{ name: '1737', callNumber: '1737', textNumber: '1737' }],
  IN: [{ name: 'Tele MANAS', callNumber: '14416' }],
  ZA: [{ name: 'SADAG', callNumber: '0800 567 567' }],
  DE: [{ name: 'TelefonSeelsorge', callNumber: '0800 111 0 111' }],
  FR: [{ name: '3114', callNumber: '3114' }],
  ES: [{ name: 'Línea 024', callNumber: '024' }],
  NL: [{ name: '113 Zelfmoordpreventie', callNumber: '113' }],
};

function buildCallContact(number: string): CrisisService['call'] {
  return { number, url: `tel:${number.replaceAll(' ', '')}` };
}

function buildTextContact(number: string, keyword: string | null): CrisisService['text'] {
  // iOS separates the body with `&` rather than `?`.
  const bodyParameter = keyword ? `&body=${encodeURIComponent(keyword)}` : '';
  return { number, keyword, url: `sms:${number.replaceAll(' ', '')}${bodyParameter}` };
}

/** Returns the services for an ISO 3166-1 alpha-2 `regionCode`, and the worldwide directory. */
export function getCrisisResources(regionCode: string | null): CrisisResources {
  const listings = LISTINGS_BY_REGION[regionCode?.toUpperCase() ?? ''] ?? [];
  const services = listings.map(({ name, callNumber, textNumber, keyword = null }) => ({
    name,
    call: callNumber ? buildCallContact(callNumber) : null,
    text: textNumber ? buildTextContact(textNumber, keyword) : null,
  }));
  return { services, directory: WORLDWIDE_DIRECTORY };
}
