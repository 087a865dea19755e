import { callLink } from '@school-pickup/core/links';
import { openURL } from 'expo-linking';

export const dial = (phone) => openURL(callLink(phone));
