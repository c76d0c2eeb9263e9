// The rules of orders, deals and trust, written a second time for the property test. It imports none of the first.

export const DAY = 86_400_000;

export const createWorld = (now, users) => ({
  now,
  users: users.map(client => ({
    client,
    id: client.id,
    joinedAt: now,
    requestsAt: [],
  })),
  orders: [],
  deals: [],
  posts: [],
  reports: [],
});

/** Ends a waiting deal, and leaves its order completed or open. */
export const endDeal = (deal, status) => {
  deal.status = status;
  deal.order.status = status === 'confirmed' ? 'completed' : 'open';
};

export const waitingOn = (world, order) =>
  world.deals.filter(
    deal => deal.order === order && deal.status === 'requested',
  );

const dayInEcuador = time => Math.floor(time / DAY - 5 / 24);

export const ordersToday = ({ orders, now }, owner) =>
  orders.filter(
    order =>
      order.owner === owner &&
      dayInEcuador(order.postedAt) === dayInEcuador(now),
  );

export const applyDeadlines = ({ now, deals, orders }) => {
  for (const deal of deals)
    if (deal.status === 'requested' && now - deal.askedAt >= 7 * DAY)
      endDeal(deal, 'expired');
  for (const order of orders)
    if (order.status === 'open' && now - order.postedAt >= 60 * DAY)
      order.status = 'closed';
};

export const shownStatus = order => {
  if (order.isDeleted) return undefined;
  return order.isHidden ? 'hidden' : order.status;
};

const confirmationTimesByPartner = (world, user) => {
  const times = new Map();
  for (const { status, order, counterparty, answeredAt } of world.deals) {
    if (status !== 'confirmed' || ![order.owner, counterparty].includes(user))
      continue;
    const partner = user === counterparty ? order.owner : counterparty;
    times.set(partner, [...(times.get(partner) ?? []), answeredAt]);
  }
  return [...times.values()];
};

const countedAmong = times =>
  times
    .toSorted((a, b) => a - b)
    .reduce(
      (counted, time) =>
        time - (counted.at(-1) ?? -Infinity) >= 30 * DAY
          ? [...counted, time]
          : counted,
      [],
    );

export const standingOf = (world, user) => {
  const byPartner = confirmationTimesByPartner(world, user);
  const periodOf = time => Math.floor((time - user.joinedAt) / (30 * DAY));
  const periods = new Set(user.requestsAt.map(periodOf));
  periods.delete(periodOf(world.now));
  const liked = world.posts.filter(
    post =>
      post.owner === user &&
      !post.isHidden &&
      !post.isDeleted &&
      [...post.likers].some(liker => liker !== user),
  );
  const upheld = world.reports.filter(
    report => report.item.owner === user && report.state === 'upheld',
  );
  const sum =
    10 +
    8 * byPartner.flatMap(countedAmong).length +
    Math.min(20, periods.size) +
    Math.min(10, 2 * liked.length) -
    15 * upheld.length;
  return {
    score: Math.min(100, Math.max(0, sum)),
    sum,
    completedCount: byPartner.flat().length,
    partners: byPartner.length,
  };
};
