import {memo} from 'react';
import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {colors} from 'app/theme';

export const Icon = memo(function Icon({name, size = 20, color = 'secondary', style}) {
    return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
});
