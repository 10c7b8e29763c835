export const pairingRoutes = {};
