import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Logo, Screen} from '../../components';
import {commonStrings} from '../../constants/strings/common';

export function LaunchScreen(): ReactElement {
  return (
    <Screen isScrollable={false}>
      <View role="progressbar" aria-label={commonStrings.loading} style={styles.container}>
        <Logo size={96} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
