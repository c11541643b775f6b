import { cancel, catchUp, isInCharge, isLive, isPoster, memberOf, openToAll, reopen, tell } from './world';

const published = (world) => Object.values(world.requests).filter(({ status }) => status !== 'draft');
const live = (world) => published(world).filter((request) => isLive(world, request));
const isAdmin = (world, input, uid) => memberOf(world, input, uid)?.role === 'admin';
const isOwner = (world, { group_id }, uid) => world.groups[group_id]?.owner_id === uid;

function cancelOrphan(world, request) {
  cancel(world, request);
  openToAll(request);
  tell(world, 'poster_left', request, isInCharge);
}

function dissolve(world, groupId) {
  for (const request of published(world).filter(({ group_id }) => group_id === groupId)) {
    (isLive(world, request) ? cancel : catchUp)(world, request);
    world.keptCovers.push(...request.covers.map((cover) => ({ ...cover, request_id: request.id })));
    delete world.requests[request.id];
  }
  delete world.groups[groupId];
}

function crown(group, uid) {
  group.owner_id = uid;
  group.members[uid].role = 'admin';
}

export const GROUP_MOVES = {
  /** An invite by `who`, accepted at once. */
  join(world, who, input) {
    const { group_id, user_id, qualified_formats } = input;
    if (!isAdmin(world, input, who)) return 'refused';
    world.groups[group_id].members[user_id] ??= { role: 'member', is_priority: false, qualified_formats };
  },

  updateGroup(world, who, input) {
    if (!isAdmin(world, input, who)) return 'refused';
    world.groups[input.group_id].priority_window_min = input.priority_window_min;
  },

  updateMember(world, who, input) {
    const { group_id, user_id, ...settings } = input;
    const member = memberOf(world, input, user_id);
    if (!isAdmin(world, input, who) || !member) return 'refused';
    const newRole = settings.role && settings.role !== member.role;
    if (newRole && (!isOwner(world, input, who) || user_id === who)) return 'refused';
    Object.assign(member, settings);
  },

  handOverGroup(world, who, input) {
    if (isOwner(world, input, input.user_id)) return 'idle';
    if (!isOwner(world, input, who) || !memberOf(world, input, input.user_id)) return 'refused';
    crown(world.groups[input.group_id], input.user_id);
  },

  removeMember(world, who, input) {
    const { group_id, user_id } = input;
    if (!memberOf(world, input, user_id)) return 'idle';
    const entitled =
      who === user_id || (isAdmin(world, input, user_id) ? isOwner : isAdmin)(world, input, who);
    if (!entitled || isOwner(world, input, user_id)) return 'refused';
    delete world.groups[group_id].members[user_id];
    for (const request of live(world).filter((each) => each.group_id === group_id)) {
      if (request.poster_id === user_id) request.orphaned = true;
      if (request.poster_id === user_id && request.status === 'open') cancelOrphan(world, request);
      if (request.claimed_by === user_id && !request.flags.includes('removed')) {
        request.flags.push('removed');
        tell(world, 'substitute_left', request, isPoster);
      }
    }
  },

  deleteGroup(world, who, input) {
    if (!world.groups[input.group_id]) return 'idle';
    return isOwner(world, input, who) ? dissolve(world, input.group_id) : 'refused';
  },

  deleteAccount(world, who) {
    world.people = world.people.filter((uid) => uid !== who);
    for (const [id, group] of Object.entries(world.groups)) {
      delete group.members[who];
      if (group.owner_id !== who) continue;
      const left = Object.keys(group.members);
      const heir = left.find((uid) => group.members[uid].role === 'admin') ?? left[0];
      if (heir) crown(group, heir);
      else dissolve(world, id);
    }
    for (const request of live(world)) {
      if (request.claimed_by === who) reopen(world, request, 'released', who);
      if (request.poster_id === who) cancelOrphan(world, Object.assign(request, { orphaned: true }));
    }
    for (const request of Object.values(world.requests).filter(({ poster_id }) => poster_id === who)) {
      request.door_code = undefined;
      if (request.status === 'draft') delete world.requests[request.id];
    }
  },
};
