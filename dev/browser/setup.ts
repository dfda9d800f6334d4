import './preview.css';

import { TextInput } from 'react-native';

// The bottom sheet calls currentlyFocusedInput, which react-native-web has only under its old name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
