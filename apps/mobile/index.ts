import './src/lib/zod-config';
import 'expo-router/entry';
