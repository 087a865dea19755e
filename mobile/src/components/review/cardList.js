import { countToShowEveryChild } from '@school-pickup/core/review/groups';

const CARDS_ON_A_SCREEN = 4;

/** Screen's `list` for cards of changes. Its first draw reaches every child, however far down that is. */
export const cardList = (data, changesOf, list) => ({
  data,
  initialNumToRender: Math.max(CARDS_ON_A_SCREEN, countToShowEveryChild(data.map(changesOf))),
  ...list,
});
