import { Redirect } from 'expo-router';

/** The office's page is for browsers, so a phone's bundle holds none of it. */
export const Office = () => <Redirect href="/" />;
