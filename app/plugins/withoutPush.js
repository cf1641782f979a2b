const { withEntitlementsPlist } = require('expo/config-plugins');

/** Reminders are local, and the push entitlement would need a paid Apple account to sign. */
module.exports = (config) =>
  withEntitlementsPlist(config, (changed) => {
    delete changed.modResults['aps-environment'];
    return changed;
  });
