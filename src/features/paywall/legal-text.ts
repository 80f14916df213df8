import type { StoreId } from '@/services/billing';
import { FREE_HOST_LIMIT } from '@/state/host-limit';
import { STORE_NAMES } from './plan-text';

export type LegalPage = 'terms' | 'privacy';

interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
}

function getTerms(storeId: StoreId): LegalDocument {
  const store = STORE_NAMES[storeId];
  const isAppStore = storeId === 'appStore';
  return {
    title: 'Terms of Use',
    summary: `Every function of Fairlead is free for up to ${FREE_HOST_LIMIT} saved hosts. Pro removes that limit.`,
    sections: [
      {
        heading: 'Subscriptions',
        body: `Annual and Monthly are charged to your account in ${store} when you confirm. They renew automatically for the same period, at the price the store shows, unless you cancel ${isAppStore ? 'at least 24 hours ' : ''}before the period ends. After you cancel, Pro stays on until the end of the period you paid for. Deleting the app doesn’t cancel a subscription.`,
      },
      {
        heading: 'Lifetime',
        body: 'Lifetime is one payment for Pro in version 1 of Fairlead, including every 1.x update. A later major version may be sold separately. Buying Lifetime doesn’t cancel a subscription, so cancel that in the store.',
      },
      {
        heading: 'Your other devices',
        body: `A purchase belongs to your account in ${store}. Choose Restore on any device that uses the same account.${isAppStore ? ' It also unlocks the desktop version from the Mac App Store.' : ''}`,
      },
      {
        heading: 'If Pro ends',
        body: `You keep every host, and can still edit them and connect to them. Adding a host needs Pro while you have ${FREE_HOST_LIMIT} or more.`,
      },
      {
        heading: 'Refunds',
        body: `Payments and refunds are handled by ${store} under its own terms. A refund ends Pro. Your rights under consumer law are not affected.`,
      },
      {
        heading: 'Using Fairlead',
        body: `Connect only to systems that you are allowed to use. You are responsible for what you do on them, and for keeping your own copies of your keys and files. ${isAppStore ? 'Apple’s Licensed Application End User License Agreement also applies.' : 'The Google Play Terms of Service also apply.'}`,
      },
    ],
  };
}

// docs/privacy.md is the published form of this text. Change the two together.
function getPrivacyPolicy(storeId: StoreId): LegalDocument {
  const store = STORE_NAMES[storeId];
  return {
    title: 'Privacy Policy',
    summary: 'Fairlead has no account, no server, no adverts and no analytics. We collect nothing.',
    sections: [
      {
        heading: 'What stays on this device',
        body: 'Your hosts, folders, settings and trusted fingerprints are stored inside the app. Passwords, passphrases and private keys are in the system keychain, for this device only. None of this goes into a cloud backup.',
      },
      {
        heading: 'Who the app talks to',
        body: `Only the hosts that you connect to, and ${store}. Sessions and files travel straight between this device and your hosts.`,
      },
      {
        heading: 'Purchases',
        body: `Payment is handled by ${store} under its own privacy policy. The app learns which plan you have and its status, and keeps that on this device so that it works offline. It never sees your name or payment details.`,
      },
      {
        heading: 'Face and fingerprint',
        body: 'The system checks these, and tells the app only whether they matched.',
      },
      {
        heading: 'Reporting a problem',
        body: 'A report is an email that you read and send yourself. It includes the app and system versions, and no logs.',
      },
      {
        heading: 'Deleting your data',
        body: 'Deleting a host or a key removes its secrets too. Deleting the app removes its data. Keychain items that the system keeps afterwards are erased if you install the app again.',
      },
    ],
  };
}

export function getLegalDocument(page: LegalPage, storeId: StoreId): LegalDocument {
  return page === 'terms' ? getTerms(storeId) : getPrivacyPolicy(storeId);
}
