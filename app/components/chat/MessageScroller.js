// On a phone the system holds the list's place, and FlashList's own scroll view will do. See the web twin.
export const MessageScroller = undefined;
