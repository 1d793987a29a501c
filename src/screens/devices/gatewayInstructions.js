import { i18n } from '@i18n';

/** Each format is the last segment of its ingest URL. */
export const GATEWAY_FORMATS = [
  'things-stack',
  'chirpstack',
  'enocean',
  'events',
];

/** Returns the texts and values that connect a gateway of `format` with `issuedKey`. */
export const buildGatewayInstructions = ({ ingestUrl, secret }, format) => {
  const getFormatText = name =>
    i18n.t(`devices.issuedKey.formats.${format}.${name}`);

  return {
    openText: getFormatText('open'),
    settings: [
      { label: getFormatText('url'), value: `${ingestUrl}/${format}` },
      { label: i18n.t('devices.issuedKey.headerName'), value: 'Authorization' },
      {
        label: i18n.t('devices.issuedKey.headerValue'),
        value: `Bearer ${secret}`,
        hint: i18n.t('devices.issuedKey.headerValueHint'),
      },
    ],
    saveText: getFormatText('save'),
  };
};

export const formatGatewayInstructions = ({ openText, settings, saveText }) =>
  [
    i18n.t('devices.issuedKey.shareIntro'),
    openText,
    settings.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    saveText,
  ].join('\n\n');
