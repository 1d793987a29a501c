import moment from 'moment';
import { i18n } from '@i18n';
import { getDisplayStatus } from '@utils/memberStatus';
import { preventWordBreaks } from '@utils/lineBreaks';
import {
  createNameComparator,
  formatNameList,
  getShortName,
} from '@utils/names';
import { formatTime, formatTimeAgo } from '@utils/time';

const SECTION_ROLES = ['patient', 'staff'];
const STATUSES_BY_URGENCY = [
  'ringing',
  'missed',
  'inCall',
  'held',
  'idle',
  'offline',
];

/** Returns the list's headers and rows: patients, then staff, each with the most urgent first. */
export const buildMemberListItems = (members, alertedPatientIds) => {
  const compareNames = createNameComparator();
  const getRank = member =>
    alertedPatientIds.has(member.id)
      ? -1
      : STATUSES_BY_URGENCY.indexOf(getDisplayStatus(member));

  return SECTION_ROLES.flatMap(role => {
    const rows = members
      .filter(member => member.role === role)
      .sort((a, b) => getRank(a) - getRank(b) || compareNames(a, b))
      .map((member, index, section) => ({
        type: 'member',
        key: member.id,
        member,
        hasAlert: alertedPatientIds.has(member.id),
        isFirst: index === 0,
        isLast: index === section.length - 1,
      }));
    return rows.length > 0
      ? [{ type: 'header', key: role, role, memberCount: rows.length }, ...rows]
      : [];
  });
};

export const hasNeverConnected = member =>
  member.presence === 'offline' && !member.lastSeenAt;

const describeEvent = (event, time, now) =>
  moment(time).isSame(now, 'day')
    ? i18n.t(`people.activity.today.${event}`, { time: formatTime(time) })
    : i18n.t(`people.activity.earlier.${event}`, {
        timeAgo: formatTimeAgo(time, now),
      });

const describeActivity = (member, memberById, now) => {
  const partnerNames = member.callPartnerIds
    .filter(id => memberById.has(id))
    .map(id => getShortName(memberById.get(id).displayName));

  if (partnerNames.length > 0 && ['inCall', 'held'].includes(member.status)) {
    return i18n.t('people.activity.with', {
      names: formatNameList(partnerNames.map(preventWordBreaks)),
    });
  }
  if (member.status === 'missed' && member.missedAt) {
    return describeEvent('called', member.missedAt, now);
  }
  if (member.isAdmin) {
    return i18n.t('people.activity.admin');
  }
  if (hasNeverConnected(member)) {
    return i18n.t('people.activity.neverConnected');
  }
  if (member.presence === 'offline') {
    return i18n.t('people.activity.seen', {
      timeAgo: formatTimeAgo(member.lastSeenAt, now),
    });
  }
  return member.lastSpokeAt && describeEvent('spoke', member.lastSpokeAt, now);
};

/** Returns a row's second line, such as "Patient · with Maria". */
export const describeMember = (member, memberById, now) =>
  [
    i18n.t(`people.role.${member.role}`),
    describeActivity(member, memberById, now),
  ]
    .filter(Boolean)
    .join(' · ');
