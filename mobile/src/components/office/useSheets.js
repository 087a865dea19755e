import { sheetsOf } from '@school-pickup/core/office/sheets';
import { useMemo } from 'react';

export const sheetTitle = (t, { title }) => title || t('officeSheets.noHomeroom');

export const isOutdated = ({ changedSince }) => changedSince.length > 0;

export const allSheetsOf = (list) => Object.values(sheetsOf(list, list.printed)).flat();

/** A list's `sheets`, and those of them that are `outdated` on paper. */
export const useSheets = (list) =>
  useMemo(() => {
    const sheets = allSheetsOf(list);
    return { sheets, outdated: sheets.filter(isOutdated) };
  }, [list]);
