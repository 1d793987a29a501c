export const DEFAULT_NAMES = {
  group: 'Maple Home Care',
  staff: ['Maria Lopez', 'Ken Sato', 'Dana Park', 'Omar Haddad'],
  patients: ['Haru Sato', 'Edith Moore', 'Walter Brandt', 'George Okafor'],
};

/** Names for screenshots, by language. The first of each list is long enough to wrap or truncate. */
export const LONG_NAMES = {
  en: {
    group: 'Maple Grove Home Care and Visiting Nursing',
    staff: [
      'Maria Guadalupe Lopez-Fitzgerald',
      'Kenneth Sato',
      'Dana Park',
      'Omar Abdulrahman Haddad',
    ],
    patients: [
      'Wilhelmina Featherstonehaugh-Moore',
      'Haru Sato',
      'Walter Maximilian Brandt',
      'George Okafor',
      'Agnes Lindqvist',
      'Edith Moore',
      'Ravi Subramanian',
      'Rosa Alvarez',
    ],
  },
  ja: {
    group: '社会福祉法人かえで会 訪問看護ステーション',
    staff: [
      '勅使河原 マリアクリスティーナ',
      '佐藤 健',
      '朴 ダナ',
      '長谷川 龍之介',
    ],
    patients: [
      '武者小路 エリザベス 千代子',
      '佐藤 ハル',
      '五十嵐 権左衛門',
      '岡本 譲二',
      '青木 トメ',
      '小林 茂',
      '田中 文子',
      '渡辺 清',
    ],
  },
};
