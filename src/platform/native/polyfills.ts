// Entry points import this first. React Native's URL accepts invalid input and misparses custom
// schemes, and vcard-creator constructs a TextDecoder, which Hermes lacks, when it loads.
import '@bacons/text-decoder/install';
import 'react-native-url-polyfill/auto';
