import { wordingFor } from '../wording/index.js';

/** A row has one short line, so a doubt or an alert takes the time's place. 0.1.0 saved no `alerts`. */
function detailOf({ warning, alerts = [], time, requests }) {
  const warnings = warning ? [warning] : alerts;
  const parts = warnings.length ? [`⚠ ${warnings.join(' ')}`] : [time, ...requests];
  return { detail: parts.filter(Boolean).join(' · '), warns: warnings.length > 0 };
}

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
      ...detailOf(row),
      link: row.link,
      changeLink: row.changeLink,
      changeLabel: t('summary.changeFor', { name: row.name }),
    })),
  };
}
