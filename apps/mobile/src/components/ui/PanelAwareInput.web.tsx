export { TextInput as PanelAwareInput } from 'react-native';
