export const KIND_LOOKS = {
  sell: { icon: 'leaf', tone: 'good' },
  buy: { icon: 'basket', tone: 'info' },
  rent_land: { icon: 'map', tone: 'plain' },
  rent_equipment: { icon: 'construct', tone: 'plain' },
  job: { icon: 'people', tone: 'warning' },
};

export const STATUS_TONES = {
  open: 'good',
  pending_completion: 'warning',
  completed: 'info',
  closed: 'plain',
  hidden: 'bad',
};
