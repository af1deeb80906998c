import AsyncStorage from '@react-native-async-storage/async-storage';
import { RecordStore } from '../core/storage/RecordStore';

export const openRecordStore = (): RecordStore => new RecordStore(AsyncStorage);
