// The texts of the office and of mail. They are listed apart so that parents never download them.
import enInvitation from './en/invitation.js';
import enList from './en/list.js';
import enMail from './en/mail.js';
import enOffice from './en/office/index.js';
import esInvitation from './es/invitation.js';
import esList from './es/list.js';
import esMail from './es/mail.js';
import esOffice from './es/office/index.js';

export const OFFICE_TEXTS = { en: enOffice, es: esOffice };
export const LIST_TEXTS = { en: enList, es: esList };
export const MAIL_TEXTS = { en: enMail, es: esMail };
export const INVITATION_TEXTS = { en: enInvitation, es: esInvitation };
