// These work from any screen: they close what is above the tabs and switch to the Returns tab.

function openInReturnsTab(navigation, screen, params) {
  // `initial: false` keeps the list underneath when the tab has not been shown yet.
  const tabParams = { screen, params, pop: true, initial: false };
  navigation.navigate('Tabs', { screen: 'ReturnsTab', params: tabParams }, { pop: true });
}

export function openReturnsList(navigation) {
  openInReturnsTab(navigation, 'ReturnsList');
}

export function openReturnDetail(navigation, returnId) {
  openInReturnsTab(navigation, 'ReturnDetail', { returnId });
}
