import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {colors, iconSizes} from 'app/theme';

export function Icon({name, size = iconSizes.lg, color = 'secondary', style}) {
    return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
