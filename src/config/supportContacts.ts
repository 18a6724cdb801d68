/** Set at build time, so that support is reachable before the first `/config` response. */
export const defaultSupportContacts = {
  helplinePhone: process.env.EXPO_PUBLIC_HELPLINE_PHONE ?? '',
  whatsappPhone: process.env.EXPO_PUBLIC_WHATSAPP_PHONE ?? '',
};

export const POLICE_PHONE = '15';
export const RESCUE_PHONE = '1122';
