import type en from '../en/desk';

export default {
  waitlist: {
    title: 'Khách chờ',
    add: 'Thêm',
    empty: 'Không có khách nào đang chờ.',
    customer: 'Khách',
    waited: 'đã chờ {{duration}}',
    justArrived: 'vừa đến',
    wants: 'yêu cầu {{name}}',
    goesTo: 'cho {{name}}',
    nextFor: '{{name}} đang rảnh',
    estimate: '~{{duration}}',
    anyMinute: 'Sắp đến lượt',
    requestedIsOff: '{{name}} chưa vào ca.',
    nobodySuitable: 'Chưa có thợ nào trong ca làm dịch vụ này.',
    assign: 'Giao',
    assignLabel: 'Giao {{customer}} cho {{name}}',
    count_one: '{{count}} khách đang chờ',
    count_other: '{{count}} khách đang chờ',
    askedForYou_one: '{{count}} khách chờ bạn',
    askedForYou_other: '{{count}} khách chờ bạn',
    addTitle: 'Thêm khách chờ',
    editTitle: 'Khách đang chờ',
    since: 'Từ {{time}}',
    requested: 'Khách chờ thợ',
    anyone: 'Ai cũng được',
    chooseRequested: 'Hãy chọn thợ mà khách yêu cầu.',
    saved: 'Đã lưu thay đổi',
    chooseTechnician: 'Chọn thợ',
    notRequested:
      'Khách này yêu cầu {{name}}. Giao cho thợ khác sẽ tính là khách vãng lai.',
    remove: 'Xóa khỏi danh sách chờ',
    removeTitle: 'Xóa {{customer}} khỏi danh sách chờ?',
    removeUnnamedTitle: 'Xóa khách này khỏi danh sách chờ?',
    removeMessage:
      'Sẽ không giao tua {{service}}, và các khách sau được lên trước.',
    removeConfirm: 'Xóa',
    keep: 'Giữ lại',
    removed: 'Đã xóa khỏi danh sách chờ',
    assignNow: 'Giao ngay',
  },
  sheet: {
    title: 'Sổ tua',
    now: 'đang làm',
    adjusted: 'Điều chỉnh',
    lateStart: 'Vào trễ',
    noTurns: 'Chưa có tua',
    emptyTitle: 'Sổ tua còn trống',
    emptyMessage: 'Mỗi thợ vào ca sẽ có một hàng ở đây, mỗi tua là một ô.',
  },
  history: {
    title: 'Lịch sử',
    open: 'Xem lịch sử',
    emptyTitle: 'Hôm nay chưa có gì',
    emptyMessage:
      'Mọi lần vào ca, tua và chỉnh sửa sẽ hiện ở đây ngay khi diễn ra.',
    permanent:
      'Mọi người trong tiệm đều xem được. Không ai sửa hay xóa được các dòng này.',
    showEarlier: 'Xem cũ hơn',
    shift: {
      opened: {
        own: '{{name}} đã vào ca.',
        other: '{{actor}} đã cho {{name}} vào ca.',
      },
      closed: {
        own: '{{name}} đã ra ca.',
        other: '{{actor}} đã cho {{name}} ra ca.',
      },
    },
    break: {
      started: {
        own: '{{name}} đã bắt đầu nghỉ.',
        other: '{{actor}} đã cho {{name}} bắt đầu nghỉ.',
        automatic: 'Giờ nghỉ tự động của {{name}} đã bắt đầu.',
      },
      ended: {
        own: '{{name}} đã nghỉ xong.',
        other: '{{actor}} đã kết thúc giờ nghỉ của {{name}}.',
        automatic: 'Giờ nghỉ của {{name}} đã hết.',
      },
    },
    skills: {
      updated: '{{actor}} đã đổi các dịch vụ mà {{name}} làm.',
    },
    rules: {
      updated: '{{actor}} đã đổi quy tắc tua hoặc giờ nghỉ của tiệm.',
    },
    turn: {
      assigned: '{{actor}} đã giao {{service}} cho {{name}}.',
      started: {
        own: '{{name}} đã bắt đầu làm {{service}}.',
        other: '{{actor}} đã ghi {{name}} bắt đầu làm {{service}}.',
      },
      finished: {
        own: '{{name}} đã làm xong {{service}}.',
        other: '{{actor}} đã ghi {{name}} làm xong {{service}}.',
      },
      cancelled: '{{actor}} đã hủy tua {{service}} của {{name}}.',
      reopened: '{{actor}} đã mở lại tua {{service}} của {{name}}.',
      reassigned:
        '{{actor}} đã chuyển {{service}} từ {{previousName}} sang {{name}}.',
      service_changed:
        '{{actor}} đã đổi tua của {{name}} từ {{previousService}} sang {{service}}.',
    },
    credit: {
      added: '{{actor}} đã cộng {{turns}} cho {{name}}.',
      subtracted: '{{actor}} đã trừ {{turns}} của {{name}}.',
      late_arrival:
        '{{name}} vào ca trễ hơn nên bắt đầu ngang với mọi người, ở mức {{turns}}.',
    },
    rotation: {
      moved:
        '{{actor}} đã chuyển {{name}} từ vị trí {{fromPosition}} sang {{toPosition}}.',
    },
    waitlist: {
      added: '{{actor}} đã thêm một khách chờ làm {{service}}.',
      updated: '{{actor}} đã sửa thông tin của một khách chờ làm {{service}}.',
      removed: '{{actor}} đã xóa một khách chờ làm {{service}}.',
    },
    note: {
      proposed: 'Thứ tự tua đề xuất {{name}}.',
      counts: 'Lượt này tính {{turns}}.',
      notCounted: 'Lượt này không tính tua.',
      reopened: 'Tua này đang được làm tiếp và chưa tính cho đến khi xong.',
      alreadyFinished: 'Tua này đã xong từ trước.',
      recounted: 'Giờ tính {{turns}} thay vì {{previousTurns}}.',
      reason: 'Lý do: {{reason}}',
      requested: 'Khách yêu cầu {{name}}.',
    },
    rule: {
      requestCountsAsTurn: {
        on: 'Từ giờ khách yêu cầu được tính tua.',
        off: 'Từ giờ khách yêu cầu không tính tua.',
      },
      appointmentCountsAsTurn: {
        on: 'Từ giờ khách hẹn được tính tua.',
        off: 'Từ giờ khách hẹn không tính tua.',
      },
      start_at_zero: 'Từ giờ thợ vào ca trễ hơn bắt đầu từ số 0.',
      start_at_minimum:
        'Từ giờ thợ vào ca trễ hơn bắt đầu ngang với mọi người.',
      breakAfter: 'Từ giờ nghỉ tự động bắt đầu sau {{duration}} làm việc.',
      breakLength: 'Từ giờ mỗi lần nghỉ dài {{duration}}.',
      breakLimit_one: 'Tối đa {{count}} người nghỉ tự động cùng lúc.',
      breakLimit_other: 'Tối đa {{count}} người nghỉ tự động cùng lúc.',
      noBreakLimit: 'Không giới hạn số người nghỉ tự động cùng lúc.',
    },
  },
  staff: {
    openTurn: 'Mở tua',
    startBreak: 'Cho nghỉ',
    endBreak: 'Kết thúc nghỉ',
    clockIn: 'Vào ca',
    clockOut: 'Ra ca',
    closeShift: 'Đóng ca',
    earlierShift:
      'Ca này còn mở từ ngày trước. Hãy đóng ca vào đúng giờ {{name}} đã về.',
    breakStarted: '{{name}} đang nghỉ',
    breakEnded: '{{name}} đã quay lại',
    clockedIn: '{{name}} đã vào ca',
    clockedOut: '{{name}} đã ra ca',
    clockOutTitle: 'Cho {{name}} ra ca?',
    clockOutMessage:
      'Ca kết thúc ngay và {{name}} rời thứ tự tua. Các tua hôm nay vẫn còn trong sổ tua.',
    hasActiveTurn:
      '{{name}} đang có khách. Hãy hoàn tất hoặc hủy tua đó trước.',
    isClockedOut: '{{name}} đã ra ca rồi.',
  },
  clockIn: {
    title: 'Cho thợ vào ca',
    label: 'Cho {{name}} vào ca',
    action: 'Vào ca',
    notJoined: 'Chưa tham gia',
    withLocation:
      'Dành cho thợ không có điện thoại. Vị trí của bạn xác nhận bạn đang ở tiệm.',
    withoutLocation:
      'Dành cho thợ không có điện thoại. Bạn đã vào ca nên không cần vị trí.',
    emptyTitle: 'Không còn ai chưa vào ca',
    emptyMessage:
      'Còn thiếu ai? Hãy thêm vào danh sách nhân viên, không cần điện thoại hay email.',
    openStaff: 'Mở mục Nhân viên',
  },
  correct: {
    title: 'Sửa tua này',
    finishedAt: 'Xong lúc {{time}}',
    reassign: {
      action: 'Chuyển cho thợ khác',
      title: 'Chuyển {{service}} của {{name}}',
      confirm: 'Chuyển cho {{name}}',
      done: 'Đã chuyển cho {{name}}',
      counts:
        '{{previousName}} sẽ có {{previousTurns}}, còn {{name}} có {{turns}}.',
      noShift: 'Hôm nay {{name}} chưa vào ca.',
    },
    service: {
      action: 'Đổi dịch vụ',
      hint: 'Tua sẽ được tính theo dịch vụ mới.',
      done: 'Đã đổi sang {{service}}',
    },
    undo: {
      action: 'Mở lại tua',
      title: 'Mở lại tua {{service}} của {{name}}?',
      message:
        '{{name}} sẽ làm tiếp tua này, và tua chưa được tính cho đến khi xong.',
      breakMessage:
        '{{name}} sẽ làm tiếp tua này, và tua chưa được tính cho đến khi xong. Giờ nghỉ tự động được hủy và dời đến khi làm xong thật.',
      done: '{{service}} đang được làm tiếp',
      busy: 'Không được khi {{name}} đang có khách khác.',
      on_break: 'Hãy kết thúc giờ nghỉ của {{name}} trước.',
      off: '{{name}} đã ra ca sau tua này.',
    },
  },
  picker: {
    nobodyWorked: 'Hôm nay chưa có ai khác vào ca.',
    nobodyFree: 'Hiện không còn ai rảnh.',
  },
  adjust: {
    title: 'Chỉnh số tua',
    now: 'Hiện tại',
    after: 'Sau khi chỉnh',
    amount: 'Số tua thay đổi',
    later: 'Số tua cao hơn thì chờ khách tiếp theo lâu hơn.',
    sooner: 'Số tua thấp hơn thì có khách tiếp theo sớm hơn.',
    reason: 'Lý do',
    reasonHint: 'Mọi người trong tiệm đều đọc được trong lịch sử.',
    quickReasons: 'Lý do thường gặp',
    reasons: {
      late: 'Đi trễ',
      passed: 'Bỏ qua một khách',
      redo: 'Làm lại miễn phí',
      mistake: 'Tính nhầm',
    },
    add: 'Cộng {{turns}}',
    subtract: 'Trừ {{turns}}',
    done: 'Số tua của {{name}} đã đổi {{amount}}',
  },
  rules: {
    title: 'Quy tắc tua',
    saved: 'Đã lưu quy tắc tua',
    counting: 'Khi nào tính tua',
    countingHint:
      'Khách vãng lai luôn được tính. Thay đổi chỉ áp dụng cho các tua giao từ bây giờ.',
    requestCountsAsTurn: {
      title: 'Tính tua khách yêu cầu',
      on: 'Khách yêu cầu thợ nào thì thợ đó được tính một tua.',
      off: 'Khách yêu cầu là khách thêm, không tính tua.',
    },
    appointmentCountsAsTurn: {
      title: 'Tính tua khách hẹn',
      on: 'Khách hẹn tính một tua như khách vãng lai.',
      off: 'Khách hẹn là khách thêm, không tính tua.',
    },
    late: 'Thợ vào ca trễ hơn',
    start_at_zero: {
      title: 'Bắt đầu từ số 0',
      detail: 'Nhận các khách tiếp theo cho đến khi bằng mọi người.',
    },
    start_at_minimum: {
      title: 'Bắt đầu ngang với mọi người',
      detail: 'Bắt đầu bằng số tua thấp nhất trong ca, không được bù tua.',
    },
    breaks: 'Giờ nghỉ tự động',
    breakLimit: {
      title: 'Thay phiên nhau nghỉ',
      on: 'Ai làm lâu nhất nghỉ trước, những người khác chờ.',
      off: 'Những thợ vào ca cùng lúc sẽ nghỉ cùng lúc.',
      label: 'Số thợ nghỉ tự động cùng lúc tối đa',
    },
    people_one: '{{count}} người',
    people_other: '{{count}} người',
    weights: 'Mỗi dịch vụ tính mấy tua',
    editWeights: 'Đổi trong Dịch vụ',
    skills: 'Thợ nào làm dịch vụ nào',
    editSkills: 'Đổi trong Nhân viên',
    skillsHint: 'Thợ bị bỏ qua vì không làm dịch vụ đó vẫn giữ vị trí.',
  },
} satisfies typeof en;
