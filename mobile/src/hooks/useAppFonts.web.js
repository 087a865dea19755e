// The page itself loads the fonts, beside the script.
export const useAppFonts = () => true;
