// A tab of its own, since leaving this page would end the sample family.
export const openWebsite = async (address) => void window.open(address, '_blank', 'noopener,noreferrer');
