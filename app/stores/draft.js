import { create } from 'zustand';
import { accountStorage, onSignOut } from '../services/storage';

const KEY = 'draft';

/** The post being written. `place` is a Place, or null for "this area". */
export const useDraft = create(() => ({ text: '', media: null, place: null, pinned: false }));

export const draftIsEmpty = ({ text, media }) => !text.trim() && !media;

export const clearDraft = () => useDraft.setState(useDraft.getInitialState());

/** Brings back the last run's draft, and saves every change until the result is called. */
export function keepDraft() {
  accountStorage.getItem(KEY).then((saved) => {
    if (saved && !draftIsEmpty(saved) && draftIsEmpty(useDraft.getState())) useDraft.setState(saved);
  });
  return useDraft.subscribe((draft) => {
    if (draftIsEmpty(draft)) accountStorage.removeItem(KEY);
    else accountStorage.setItem(KEY, draft);
  });
}

onSignOut(clearDraft);
