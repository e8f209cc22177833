import { create } from 'zustand';

/** What `GET /site` says about the server. */
export const useSite = create(() => ({ localMode: false, demo: null, termsUrl: null, privacyUrl: null }));

export const canPretend = (site) => site.localMode || __DEV__;
