import assert from 'node:assert/strict';

export const CACAO_ORDER = {
  kind: 'sell',
  title: 'Cacao seco de finca',
  cropId: 'cacao-ccn51',
  quantity: 100,
  unit: 'quintal',
  price: 25,
  province: '12',
  canton: '1205',
  contactPhone: '0990000001',
};

/** Posts 100 quintals of cacao at $25 in Quevedo, with any `changes`, and returns the order. */
export const postOrder = async (user, changes) => {
  const { status, body } = await user.post('/orders', {
    ...CACAO_ORDER,
    ...changes,
  });
  assert.equal(status, 201, JSON.stringify(body));
  return body;
};
