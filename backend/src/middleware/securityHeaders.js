import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

export const securityHeaders = () =>
  helmet({
    contentSecurityPolicy: {
      // The defaults upgrade every request to https, which breaks the demo on loopback and a home network.
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        scriptSrc: [SELF],
        workerSrc: [SELF],
        manifestSrc: [SELF],
        // react-native-web and expo-font write style elements at run time, and take no nonce.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:'],
        fontSrc: [SELF],
        connectSrc: [SELF],
        baseUri: [NONE],
        formAction: [NONE],
        frameAncestors: [NONE],
      },
    },
    // The school's other sites are not ours to decide for.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
