import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {RootParamList} from '../types/navigation';

export const Stack = createNativeStackNavigator<RootParamList>();
