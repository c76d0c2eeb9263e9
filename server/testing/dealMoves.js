// What users and a moderator try in the property test. A move gives who acts (the moderator unless `by` says), the
// call, whether the rules allow it, and how it changes the model; or nothing, when there is nothing to act on.
import { CACAO_ORDER } from './orders.js';
import { endDeal, ordersToday, shownStatus, waitingOn } from './dealModel.js';

const isOpen = order => shownStatus(order) === 'open';
const inSight = item => !item.isHidden && !item.isDeleted;
const itemsOf = world =>
  [...world.orders, ...world.posts].filter(item => !item.isDeleted);

const move = (choices, describe) => (world, dice) => {
  const chosen = dice.pick(choices(world));
  return chosen && { isAllowed: true, ...describe(chosen, { world, ...dice }) };
};

const answer = (action, status, partyOf) =>
  move(
    world => world.deals,
    (deal, { world, usually }) => {
      const by = usually(partyOf(deal));
      return {
        by,
        call: ['post', `/completions/${deal.id}/${action}`],
        isAllowed: by === partyOf(deal) && deal.status === 'requested',
        apply: () =>
          endDeal(Object.assign(deal, { answeredAt: world.now }), status),
      };
    },
  );

const takeOutOfSight = (world, item, change) => {
  for (const deal of waitingOn(world, item)) endDeal(deal, 'expired');
  Object.assign(item, change);
};

const like = (method, change) =>
  move(
    world => world.posts.filter(inSight),
    (post, { anyone }) => ({
      by: anyone,
      call: [method, `/posts/${post.id}/like`],
      apply: () => post.likers[change](anyone),
    }),
  );

const resolve = outcome =>
  move(
    world => world.reports,
    (report, { world }) => ({
      call: ['post', `/admin/reports/${report.id}/resolve`, { outcome }],
      isAllowed: report.state === 'open',
      apply: () => {
        const onItem = world.reports.filter(each => each.item === report.item);
        const isFirst = onItem.every(each => each.state !== 'upheld');
        report.state = outcome === 'upheld' && isFirst ? 'upheld' : 'closed';
        if (outcome === 'upheld')
          for (const other of onItem)
            if (other.state === 'open') other.state = 'closed';
      },
    }),
  );

export const MOVES = {
  order: move(
    world => world.users,
    (owner, { world }) => ({
      by: owner,
      call: ['post', '/orders', CACAO_ORDER],
      isAllowed: ordersToday(world, owner).length < 10,
      apply: ({ id }) =>
        world.orders.push({
          type: 'order',
          id,
          owner,
          status: 'open',
          postedAt: world.now,
          callers: [],
        }),
    }),
  ),
  comment: move(
    world => world.orders.filter(isOpen),
    (order, { anyone }) => ({
      by: anyone,
      call: [
        'post',
        '/comments',
        { targetType: 'order', targetId: order.id, text: 'Me interesa' },
      ],
      apply: () => order.callers.push(anyone),
    }),
  ),
  contact: move(
    world => world.orders,
    (order, { anyone }) => ({
      by: anyone,
      call: ['post', `/orders/${order.id}/contact`],
      isAllowed: isOpen(order),
      apply: () => order.callers.push(anyone),
    }),
  ),
  request: move(
    world => world.orders.filter(order => order.callers.length > 0),
    (order, { world, pick, usually }) => {
      const counterparty = usually(pick(order.callers));
      const hasDeclined = world.deals.some(
        deal =>
          deal.order === order &&
          deal.counterparty === counterparty &&
          deal.status === 'declined',
      );
      return {
        by: order.owner,
        call: [
          'post',
          `/orders/${order.id}/completions`,
          { counterpartyId: counterparty.id },
        ],
        isAllowed:
          isOpen(order) &&
          counterparty !== order.owner &&
          order.callers.includes(counterparty) &&
          !hasDeclined,
        apply: ({ id }) => {
          order.status = 'pending_completion';
          world.deals.push({
            id,
            order,
            counterparty,
            status: 'requested',
            askedAt: world.now,
          });
        },
      };
    },
  ),
  confirm: answer('confirm', 'confirmed', deal => deal.counterparty),
  decline: answer('decline', 'declined', deal => deal.counterparty),
  withdraw: answer('withdraw', 'expired', deal => deal.order.owner),
  close: move(
    world => world.orders,
    order => ({
      by: order.owner,
      call: ['post', `/orders/${order.id}/close`],
      isAllowed: isOpen(order),
      apply: () => (order.status = 'closed'),
    }),
  ),
  post: move(
    world => world.users,
    (owner, { world }) => ({
      by: owner,
      call: ['post', '/posts', { text: 'Empezó la cosecha' }],
      apply: ({ id }) =>
        world.posts.push({ type: 'post', id, owner, likers: new Set() }),
    }),
  ),
  like: like('put', 'add'),
  unlike: like('delete', 'delete'),
  delete: move(itemsOf, (item, { world }) => ({
    by: item.owner,
    call: ['delete', `/${item.type}s/${item.id}`],
    apply: () => takeOutOfSight(world, item, { isDeleted: true }),
  })),
  toggleHidden: move(itemsOf, (item, { world }) => ({
    call: [
      item.isHidden ? 'delete' : 'put',
      `/admin/${item.type}s/${item.id}/hidden`,
    ],
    apply: () => takeOutOfSight(world, item, { isHidden: !item.isHidden }),
  })),
  report: move(itemsOf, (item, { world, anyone }) => ({
    by: anyone,
    call: [
      'post',
      '/reports',
      { targetType: item.type, targetId: item.id, reason: 'Es falso' },
    ],
    isAllowed:
      world.reports.some(
        each =>
          each.item === item && each.by === anyone && each.state === 'open',
      ) ||
      (inSight(item) && anyone !== item.owner),
    apply: ({ id }) =>
      world.reports.some(each => each.id === id) ||
      world.reports.push({ id, item, by: anyone, state: 'open' }),
  })),
  uphold: resolve('upheld'),
  dismiss: resolve('dismissed'),
  reverse: move(
    world => world.reports,
    report => ({
      call: ['post', `/admin/reports/${report.id}/reverse`],
      isAllowed: report.state === 'upheld',
      apply: () => (report.state = 'closed'),
    }),
  ),
};
