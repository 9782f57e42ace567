/** The icon and colour token of each kind of patch change. */
export const PATCH_CHANGE_MARKS = {
    buffed: {icon: 'arrow-up-bold', color: 'positive'},
    nerfed: {icon: 'arrow-down-bold', color: 'enemy'},
    adjusted: {icon: 'wrench', color: 'secondary'},
    new: {icon: 'plus-thick', color: 'ally'},
};
