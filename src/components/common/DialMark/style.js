import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({mark: {position: 'absolute'}});
