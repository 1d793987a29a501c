import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { io } from 'socket.io-client';
import { getButton, getText } from './locators';
import { openService } from './services';

const CSV_FIELD_PATTERN = /(?<=^|,)(?:"((?:[^"]|"")*)"|([^,]*))/g;

async function connectUser(user) {
  const socket = io(process.env.SERVER_URL, {
    auth: { token: user.session.token },
    transports: ['websocket'],
    forceNew: true,
  });
  await new Promise((resolve, reject) =>
    socket.once('call:state', resolve).once('connect_error', reject),
  );
  return socket;
}

/**
 * Adds a call without media to the history. A patient `caller` broadcasts. Each of `callees`
 * sends `response` (`call:answer` or `call:reject`); without one the call is missed.
 */
export async function logCall(caller, callees, response) {
  const sockets = await Promise.all([caller, ...callees].map(connectUser));
  const [callerSocket, ...calleeSockets] = sockets;
  const callId = randomUUID();
  const sendCommand = async (socket, event, fields) => {
    const { error } = await socket.emitWithAck(event, { callId, ...fields });
    if (error) {
      throw new Error(`${event} was refused with ${error.code}.`);
    }
  };

  const isStaff = caller.session.member.role === 'staff';
  await sendCommand(callerSocket, 'call:invite', {
    calleeIds: isStaff ? callees.map(({ id }) => id) : [],
  });
  for (const socket of response ? calleeSockets : []) {
    await sendCommand(socket, response);
  }
  for (const socket of sockets) {
    await sendCommand(socket, 'call:end');
    socket.close();
  }
  return callId;
}

export const openHistory = (page, t) => openService(page, 'history', t);

export const getRow = (page, title) =>
  page.getByRole('button').filter({ has: getText(page, title) });

export async function openAdmin(page, t) {
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await getRow(page, t('settings.rows.admin')).click();
}

export async function openMembers(page, t) {
  await openAdmin(page, t);
  await getRow(page, t('admin.members.title')).click();
}

/** Exports the open history list, and returns the downloaded file's text. */
export async function downloadCsv(page, t) {
  await getButton(page, t('history.export.action')).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, t('history.export.save')).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

/** Parses CSV whose fields contain no line break, ignoring one BOM. */
export const parseCsv = text =>
  text
    .replace(/^\ufeff|\r\n$/g, '')
    .split('\r\n')
    .map(line =>
      [...line.matchAll(CSV_FIELD_PATTERN)].map(
        ([, quoted, plain]) => plain ?? quoted.replaceAll('""', '"'),
      ),
    );
