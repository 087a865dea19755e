import { wordingFor } from '../wording/index.js';

/** One entry as a widget draws it: the chosen children only (null chooses all), and no notes. */
export function widgetProps({ language, widgetChildIds }, entry) {
  const { t } = wordingFor(language);
  const { dateText, status, stale, link } = entry;
  const chosen = entry.children.filter(({ id }) => widgetChildIds?.includes(id) ?? true);
  return {
    dateText,
    status,
    stale,
    link,
    message: entry.message || (chosen.length ? '' : t('summary.noneChosen')),
    change: t('summary.change'),
    children: chosen.map((row) => ({
      name: row.name,
      title: row.title,
      // A doubt about the plan matters more than its time.
      detail: row.warning || [row.time, ...row.requests].filter(Boolean).join(' · '),
      unsure: Boolean(row.warning),
      link: row.link,
      changeLink: row.changeLink,
      changeLabel: t('summary.changeFor', { name: row.name }),
    })),
  };
}
