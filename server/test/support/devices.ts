import {randomUUID} from 'node:crypto';

/** Registers a device for the session of `member` and returns its token. */
export async function registerDevice(member, token = randomUUID()) {
  await member.client
    .post('/devices')
    .send({token, platform: 'android'})
    .expect(204);
  return token;
}

/** Returns the payloads that the recording sender has been given for `deviceToken`. */
export async function getPushes({backgroundTasks, pushSender}, deviceToken) {
  await backgroundTasks.waitUntilIdle();
  return pushSender.messages
    .filter(message => message.token === deviceToken)
    .map(message => message.payload);
}

export async function listDeviceTokens(server, {id}) {
  const rows = await server.context.db
    .selectFrom('deviceTokens')
    .select('token')
    .where('membershipId', '=', id)
    .execute();
  return rows.map(row => row.token);
}
