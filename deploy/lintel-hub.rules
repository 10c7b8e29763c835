// For /etc/polkit-1/rules.d/. Lets the hub open its pairing hotspot and join the home's Wi-Fi.
polkit.addRule(function (action, subject) {
  var allowedActionIds = [
    'org.freedesktop.NetworkManager.network-control',
    'org.freedesktop.NetworkManager.settings.modify.system',
    'org.freedesktop.NetworkManager.wifi.scan',
    'org.freedesktop.NetworkManager.wifi.share.protected',
  ];
  if (subject.user === 'lintel' && allowedActionIds.indexOf(action.id) >= 0) {
    return polkit.Result.YES;
  }
});
