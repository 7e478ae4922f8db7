import type * as en from '../en/sign-in';
import type { Translation } from '../translation';

export const signIn: Translation<typeof en.signIn> = {
  tagline: 'ऑर्डर, स्टॉक, टेस्ट और रोज़ की फ़ोटो, एक ही जगह',
  title: 'साइन इन करें या खाता बनाएँ',
  contact: {
    either: 'ईमेल या फ़ोन',
    email: 'ईमेल',
    phone: 'फ़ोन',
  },
  contactHint: 'हम आपको 6 अंकों का कोड भेजेंगे। पासवर्ड की ज़रूरत नहीं।',
  sendCode: 'कोड भेजें',
  codeTitle: 'अपना कोड लिखें',
  code: 'कोड',
  sentTo: 'हमने {{contact}} पर कोड भेजा है।',
  seeConsole: 'यह सर्वर अभी मेल या SMS नहीं भेजता। {{contact}} का कोड उस विंडो में छपा है जहाँ सर्वर चल रहा है।',
  submit: 'साइन इन',
  resend: 'फिर भेजें',
  resendIn: '{{seconds}} सेकंड में फिर भेजें',
  changeContact: 'बदलें',
  language: 'भाषा',
  company: {
    title: 'अपनी कंपनी बनाएँ',
    tagline: 'एक मिनट लगेगा। आप इसके एडमिन होंगे।',
    ownerName: 'आपका नाम',
    name: 'कंपनी का नाम',
    gstin: 'GSTIN',
    site: 'पहली साइट',
    siteHint: 'प्लांट, वर्कशॉप या गोदाम। बाद में और जोड़ सकते हैं।',
    submit: 'कंपनी बनाएँ',
    joining: 'किसी कंपनी से जुड़ना है? उसके एडमिन से कहें कि {{contact}} को न्योता भेजें।',
    checkInvites: 'न्योता देखें',
    noInvite: 'अभी कोई न्योता नहीं',
  },
};

export const signInProblems = {
  email_or_phone: 'ईमेल पता या फ़ोन नंबर लिखें',
  bad_code: '6 अंकों का कोड लिखें',
  wrong_code: 'यह कोड गलत है। जाँचकर फिर लिखें',
  expired_code: 'इस कोड का समय निकल गया। नया कोड मँगाएँ',
};
